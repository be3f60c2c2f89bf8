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
import UNI from '@web3icons/core/svgs/tokens/background/UNI.svg.js';
import USDC from '@web3icons/core/svgs/tokens/background/USDC.svg.js';
import USDT from '@web3icons/core/svgs/tokens/background/USDT.svg.js';
import WBTC from '@web3icons/core/svgs/tokens/background/WBTC.svg.js';

import type { NetworkId } from '@core/networks';
import { tokenIdOf } from '@core/token-id';

import shipped from './live-tokens.json';

/** SVG text, by the symbol that the shipped catalogue gives the token. */
const IMAGES = new Map(
  Object.entries({
    AAVE,
    BNB,
    CAKE,
    COMP,
    DAI,
    DEGEN,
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
    UNI,
    USDC,
    USDT,
    WBTC,

    cbBTC: BTC,
    BTCB: BTC,
  }),
);

const NETWORK_IMAGES = new Map(
  Object.entries({ solana, ethereum, base, bnb } satisfies Record<NetworkId, string>),
);

/** Only a reviewed network and contract gets a logo, so a look-alike cannot borrow one by its symbol. */
const URLS = new Map(
  shipped.tokens
    .filter(({ symbol }) => IMAGES.has(symbol))
    .map(({ networkId, contractAddress, symbol }) => [
      tokenIdOf(networkId as NetworkId, contractAddress),
      `/logos/${symbol}.svg`,
    ]),
);

export function logoUrlOf(tokenId: string): string | null {
  return URLS.get(tokenId) ?? null;
}

/** A token's logo by its symbol, or a network's by its id. */
export function logoImage(fileName: string): string | undefined {
  const name = fileName.replace(/\.svg$/, '');
  return IMAGES.get(name) ?? NETWORK_IMAGES.get(name);
}
