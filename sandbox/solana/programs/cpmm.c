// A Raydium-compatible stand-in for the CPMM program, for the sandbox only. It takes the same
// swap_base_input instruction and account layouts, and does nothing else.
#include "runtime.h"

enum { USER, AUTHORITY, CONFIG, POOL, SOURCE, DESTINATION, VAULT_IN, VAULT_OUT,
       PROGRAM_IN, PROGRAM_OUT, MINT_IN, MINT_OUT, OBSERVATION, ACCOUNT_COUNT };
enum { POOL_CONFIG = 8, VAULTS = 72, PROGRAMS = 232, POOL_OBSERVATION = 296, BUMP = 328, STATUS = 329,
       PROTOCOL_OWED = 341, FUND_OWED = 357, CREATOR_SIDE = 389, CREATOR_ON = 390, CREATOR_OWED = 397,
       POOL_SIZE = 637 };
enum { TRADE_RATE = 12, PROTOCOL_RATE = 20, FUND_RATE = 28, CREATOR_RATE = 108 };
enum { NOTHING_TO_SWAP = 2505, NOT_APPROVED = 6000, SLIPPAGE = 6005, WRONG_VAULT = 6008 };

#define SWAP_BASE_INPUT 0xde331ec4da5abe8fUL
#define SWAPS_STOPPED 4
#define MILLION 1000000

INLINE u64 reserve(u8 *pool, Account *vault, u64 side) {
  return U64_AT(vault->data, TOKEN_AMOUNT) - U64_AT(pool, PROTOCOL_OWED + 8 * side) -
         U64_AT(pool, FUND_OWED + 8 * side) - U64_AT(pool, CREATOR_OWED + 8 * side);
}

u64 entrypoint(u8 *input) {
  Account a[ACCOUNT_COUNT];
  Call call;
  if (!read_input(input, a, ACCOUNT_COUNT, &call)) return ERROR_TOO_FEW_ACCOUNTS;
  if (call.size != 24 || U64_AT(call.data, 0) != SWAP_BASE_INPUT) return ERROR_INSTRUCTION_DATA;
  if (!a[USER].is_signer) return ERROR_MISSING_SIGNATURE;
  u8 *pool = a[POOL].data, *config = a[CONFIG].data;
  if (!same_key(a[POOL].owner, call.program) || a[POOL].size != POOL_SIZE ||
      !same_key(a[CONFIG].key, pool + POOL_CONFIG) || !same_key(a[OBSERVATION].key, pool + POOL_OBSERVATION))
    return ERROR_ACCOUNT_DATA;
  if (pool[STATUS] & SWAPS_STOPPED) return NOT_APPROVED;

  u64 in = !same_key(a[VAULT_IN].key, pool + VAULTS), out = 1 - in;
  if (!same_key(a[VAULT_IN].key, pool + VAULTS + 32 * in) || !same_key(a[VAULT_OUT].key, pool + VAULTS + 32 * out))
    return WRONG_VAULT;
  if (!same_key(a[PROGRAM_IN].key, pool + PROGRAMS + 32 * in) ||
      !same_key(a[PROGRAM_OUT].key, pool + PROGRAMS + 32 * out))
    return ERROR_PROGRAM_ID;

  u64 amount = U64_AT(call.data, 8), minimum = U64_AT(call.data, 16);
  u64 creator_rate = pool[CREATOR_ON] ? U64_AT(config, CREATOR_RATE) : 0;
  int creator_takes_input = pool[CREATOR_SIDE] == 0 || pool[CREATOR_SIDE] == in + 1;
  u64 input_rate = U64_AT(config, TRADE_RATE) + (creator_takes_input ? creator_rate : 0);
  u64 fees = mul_div(amount, input_rate, MILLION, 1), net = amount - fees;
  u64 paid = mul_div(net, reserve(pool, &a[VAULT_OUT], out), reserve(pool, &a[VAULT_IN], in) + net, 0);
  u64 creator_fee;
  if (creator_takes_input) {
    creator_fee = creator_rate ? mul_div(fees, creator_rate, input_rate, 0) : 0;
    fees -= creator_fee;
  } else {
    creator_fee = mul_div(paid, creator_rate, MILLION, 1);
    paid -= creator_fee;
  }
  if (paid == 0) return NOTHING_TO_SWAP;
  if (paid < minimum) return SLIPPAGE;
  U64_AT(pool, PROTOCOL_OWED + 8 * in) += mul_div(fees, U64_AT(config, PROTOCOL_RATE), MILLION, 0);
  U64_AT(pool, FUND_OWED + 8 * in) += mul_div(fees, U64_AT(config, FUND_RATE), MILLION, 0);
  U64_AT(pool, CREATOR_OWED + 8 * (creator_takes_input ? in : out)) += creator_fee;

  volatile u64 seed[4];
  seed[0] = WORD('v', 'a', 'u', 'l', 't', '_', 'a', 'n');
  seed[1] = WORD('d', '_', 'l', 'p', '_', 'm', 'i', 'n');
  seed[2] = WORD('t', '_', 'a', 'u', 't', 'h', '_', 's');
  seed[3] = WORD('e', 'e', 'd', 0, 0, 0, 0, 0);
  Slice seeds[2] = {{(void *)seed, 27}, {pool + BUMP, 1}};
  u64 error = move_tokens(a, ACCOUNT_COUNT, &a[PROGRAM_IN], &a[SOURCE], &a[MINT_IN], &a[VAULT_IN], &a[USER], amount, 0);
  if (error) return error;
  return move_tokens(a, ACCOUNT_COUNT, &a[PROGRAM_OUT], &a[VAULT_OUT], &a[MINT_OUT], &a[DESTINATION],
                     &a[AUTHORITY], paid, seeds);
}
