export { Avatar } from './components/Avatar';
export { BlockSheet } from './components/BlockSheet';
export { PeopleToFollow } from './components/PeopleToFollow';
export { SampleTag } from './components/SampleTag';
export { openProfile, usePeople } from './hooks/people';
export { useSocialSync } from './hooks/relations';
export { dropItems, feedPins, refreshSocial, SOCIAL_KEYS } from './social-cache';
export { useRefreshOnReturn } from './hooks/refresh-on-return';
export { CharacterCount } from './components/CharacterCount';
