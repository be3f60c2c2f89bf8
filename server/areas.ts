import { accountsArea } from './accounts';
import { chatArea } from './chat';
import { depositsArea } from './deposits';
import { moderationArea } from './moderation';
import { portfolioArea } from './portfolio';
import { postsArea } from './posts';
import { profilesArea } from './profiles';
import { tokensArea } from './tokens';
import { tradingArea } from './trading';
import { walletsArea } from './wallets';
import type { Area } from './area';
import type { ServerContext } from './context';
import { configArea } from './platform/config-area';

export const AREAS: readonly ((ctx: ServerContext) => Area)[] = [
  configArea,
  accountsArea,
  walletsArea,
  tokensArea,
  portfolioArea,
  tradingArea,
  depositsArea,
  postsArea,
  profilesArea,
  chatArea,
  moderationArea,
];
