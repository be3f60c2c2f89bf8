// A Raydium-compatible stand-in for the AMM v4 program, for the sandbox only. It takes the same
// SwapBaseInV2 instruction and account layout, and does nothing else.
#include "runtime.h"

enum { TOKEN_PROGRAM, POOL, AUTHORITY, VAULT_0, VAULT_1, SOURCE, DESTINATION, USER, ACCOUNT_COUNT };
enum { STATUS = 0, BUMP = 8, FEE_NUMERATOR = 176, FEE_DENOMINATOR = 184, OWED = 192, VAULTS = 336,
       MINTS = 400, POOL_SIZE = 752 };
enum { WRONG_STATUS = 22, NOTHING_TO_SWAP = 29, SLIPPAGE = 30, INSUFFICIENT_FUNDS = 40 };

#define SWAP_BASE_IN_V2 16
#define TOKEN_ACCOUNT_SIZE 165

u64 entrypoint(u8 *input) {
  Account a[ACCOUNT_COUNT];
  Call call;
  if (!read_input(input, a, ACCOUNT_COUNT, &call)) return ERROR_TOO_FEW_ACCOUNTS;
  if (call.size != 17 || call.data[0] != SWAP_BASE_IN_V2) return ERROR_INSTRUCTION_DATA;
  if (!a[USER].is_signer) return ERROR_MISSING_SIGNATURE;
  u8 *pool = a[POOL].data;
  if (!same_key(a[POOL].owner, call.program) || a[POOL].size != POOL_SIZE ||
      !same_key(a[VAULT_0].key, pool + VAULTS) || !same_key(a[VAULT_1].key, pool + VAULTS + 32) ||
      a[SOURCE].size != TOKEN_ACCOUNT_SIZE || a[DESTINATION].size != TOKEN_ACCOUNT_SIZE)
    return ERROR_ACCOUNT_DATA;
  if (!same_key(a[TOKEN_PROGRAM].key, a[VAULT_0].owner)) return ERROR_PROGRAM_ID;
  if (U64_AT(pool, STATUS) != 1 && U64_AT(pool, STATUS) != 6) return WRONG_STATUS;

  // A token account starts with its mint.
  u64 in = !same_key(a[SOURCE].data, pool + MINTS), out = 1 - in;
  if (!same_key(a[SOURCE].data, pool + MINTS + 32 * in) || !same_key(a[DESTINATION].data, pool + MINTS + 32 * out))
    return ERROR_ACCOUNT_DATA;
  Account *vault_in = &a[VAULT_0 + in], *vault_out = &a[VAULT_0 + out];

  u64 amount = U64_AT(call.data, 1), minimum = U64_AT(call.data, 9);
  if (U64_AT(a[SOURCE].data, TOKEN_AMOUNT) < amount) return INSUFFICIENT_FUNDS;
  u64 net = amount - mul_div(amount, U64_AT(pool, FEE_NUMERATOR), U64_AT(pool, FEE_DENOMINATOR), 1);
  u64 reserve_in = U64_AT(vault_in->data, TOKEN_AMOUNT) - U64_AT(pool, OWED + 8 * in);
  u64 reserve_out = U64_AT(vault_out->data, TOKEN_AMOUNT) - U64_AT(pool, OWED + 8 * out);
  u64 paid = mul_div(net, reserve_out, reserve_in + net, 0);
  if (paid < minimum) return SLIPPAGE;
  if (paid == 0) return NOTHING_TO_SWAP;

  volatile u64 seed[2];
  seed[0] = WORD('a', 'm', 'm', ' ', 'a', 'u', 't', 'h');
  seed[1] = WORD('o', 'r', 'i', 't', 'y', 0, 0, 0);
  Slice seeds[2] = {{(void *)seed, 13}, {pool + BUMP, 1}};
  u64 error = move_tokens(a, ACCOUNT_COUNT, &a[TOKEN_PROGRAM], &a[SOURCE], 0, vault_in, &a[USER], amount, 0);
  if (error) return error;
  return move_tokens(a, ACCOUNT_COUNT, &a[TOKEN_PROGRAM], vault_out, 0, &a[DESTINATION], &a[AUTHORITY], paid, seeds);
}
