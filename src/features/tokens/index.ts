export { TokenChip } from './components/TokenChip';
export { NetworkLogo, TokenLogo } from './components/TokenLogo';
export { TokenPicker } from './components/TokenPicker';
export { TokenRow } from './components/TokenRow';
export { openToken, rememberToken, useToken } from './hooks/token';
