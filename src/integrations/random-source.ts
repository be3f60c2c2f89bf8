import { getRandomValues } from 'expo-crypto';

// Hermes has no Web Crypto, and noble reads its randomness from there.
globalThis.crypto ??= { getRandomValues } as Crypto;
