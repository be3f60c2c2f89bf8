export { NetworkBadge } from './components/NetworkBadge';
export { NETWORK_CHOICES } from './components/NetworkChips';
export { TokenChip } from './components/TokenChip';
export { NetworkLogo, TokenLogo, type TokenIdentity } from './components/TokenLogo';
export { TokenPicker } from './components/TokenPicker';
export { TokenRow } from './components/TokenRow';
export { openToken, rememberToken, useToken } from './hooks/token';
