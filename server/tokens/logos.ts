import base from '@web3icons/core/svgs/networks/background/base.svg.js';
import bnb from '@web3icons/core/svgs/networks/background/binance-smart-chain.svg.js';
import ethereum from '@web3icons/core/svgs/networks/background/ethereum.svg.js';
import solana from '@web3icons/core/svgs/networks/background/solana.svg.js';
import AAVE from '@web3icons/core/svgs/tokens/background/AAVE.svg.js';
import BNB from '@web3icons/core/svgs/tokens/background/BNB.svg.js';
import BTC from '@web3icons/core/svgs/tokens/background/BTC.svg.js';
import CAKE from '@web3icons/core/svgs/tokens/background/CAKE.svg.js';
import COMP from '@web3icons/core/svgs/tokens/background/COMP.svg.js';
import DAI from '@web3icons/core/svgs/tokens/background/DAI.svg.js';
import DEGEN from '@web3icons/core/svgs/tokens/background/DEGEN.svg.js';
import DOGE from '@web3icons/core/svgs/tokens/background/DOGE.svg.js';
import ENS from '@web3icons/core/svgs/tokens/background/ENS.svg.js';
import ETH from '@web3icons/core/svgs/tokens/background/ETH.svg.js';
import EURC from '@web3icons/core/svgs/tokens/background/EURC.svg.js';
import LINK from '@web3icons/core/svgs/tokens/background/LINK.svg.js';
import PEPE from '@web3icons/core/svgs/tokens/background/PEPE.svg.js';
import POPCAT from '@web3icons/core/svgs/tokens/background/POPCAT.svg.js';
import RAY from '@web3icons/core/svgs/tokens/background/RAY.svg.js';
import SHIB from '@web3icons/core/svgs/tokens/background/SHIB.svg.js';
import SOL from '@web3icons/core/svgs/tokens/background/SOL.svg.js';
import TOSHI from '@web3icons/core/svgs/tokens/background/TOSHI.svg.js';
import TWT from '@web3icons/core/svgs/tokens/background/TWT.svg.js';
import UNI from '@web3icons/core/svgs/tokens/background/UNI.svg.js';
import USDC from '@web3icons/core/svgs/tokens/background/USDC.svg.js';
import USDT from '@web3icons/core/svgs/tokens/background/USDT.svg.js';
import WBTC from '@web3icons/core/svgs/tokens/background/WBTC.svg.js';

import type { NetworkId } from '@core/networks';

const TOKEN_IMAGES = {
  AAVE,
  BNB,
  BTC,
  CAKE,
  COMP,
  DAI,
  DEGEN,
  DOGE,
  ENS,
  ETH,
  EURC,
  LINK,
  PEPE,
  POPCAT,
  RAY,
  SHIB,
  SOL,
  TOSHI,
  TWT,
  UNI,
  USDC,
  USDT,
  WBTC,
};
const NETWORK_IMAGES: Record<NetworkId, string> = { solana, ethereum, base, bnb };

/** What a catalogue entry's `logo` may name. A symbol never picks one, so a look-alike cannot borrow it. */
export const LOGO_NAMES = Object.keys(TOKEN_IMAGES);

/** SVG text by file name under `/logos/`. */
export const LOGO_FILES = new Map(
  Object.entries({ ...TOKEN_IMAGES, ...NETWORK_IMAGES }).map(([name, image]) => [`${name}.svg`, image]),
);
