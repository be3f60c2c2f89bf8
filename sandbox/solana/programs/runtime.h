// What both stand-in programs need from Solana's loader. They may have no data sections and no calls
// between functions (see elf.ts), so everything is inlined and constants are built on the stack.
typedef unsigned char u8;
typedef unsigned int u32;
typedef unsigned long u64;

#define INLINE static inline __attribute__((always_inline))
#define U64_AT(bytes, offset) (*(u64 *)((bytes) + (offset)))

#define ERROR_INSTRUCTION_DATA (3UL << 32)
#define ERROR_ACCOUNT_DATA (4UL << 32)
#define ERROR_PROGRAM_ID (7UL << 32)
#define ERROR_MISSING_SIGNATURE (8UL << 32)
#define ERROR_TOO_FEW_ACCOUNTS (11UL << 32)

#define TOKEN_AMOUNT 64
#define MINT_DECIMALS 44

typedef struct {
  u8 *key;
  u64 *lamports;
  u64 size;
  u8 *data;
  u8 *owner;
  u64 rent_epoch;
  u8 is_signer, is_writable, executable;
} Account;

typedef struct { u8 *key; u8 is_writable, is_signer; } AccountMeta;
typedef struct { u8 *program; AccountMeta *metas; u64 meta_count; u8 *data; u64 size; } Instruction;
typedef struct { void *start; u64 length; } Slice;
typedef struct { u8 *data; u64 size; u8 *program; } Call;

extern u64 sol_invoke_signed_c(Instruction *, Account *, u64, Slice *signers, u64 signer_count);

// Reads the loader's input. False unless it holds exactly `count` accounts.
INLINE int read_input(u8 *input, Account *accounts, u64 count, Call *call) {
  if (U64_AT(input, 0) != count) return 0;
  input += 8;
  for (u64 i = 0; i < count; i++) {
    Account *account = &accounts[i];
    if (input[0] != 0xff) {
      *account = accounts[input[0]];
      input += 8;
      continue;
    }
    account->is_signer = input[1];
    account->is_writable = input[2];
    account->executable = input[3];
    account->key = input + 8;
    account->owner = input + 40;
    account->lamports = (u64 *)(input + 72);
    account->size = U64_AT(input, 80);
    account->data = input + 88;
    // The loader leaves 10 KiB for the account to grow into, then aligns.
    input = (u8 *)(((u64)account->data + account->size + 10240 + 7) & ~7UL);
    account->rent_epoch = U64_AT(input, 0);
    input += 8;
  }
  call->size = U64_AT(input, 0);
  call->data = input + 8;
  call->program = call->data + call->size;
  return 1;
}

INLINE int same_key(u8 *a, u8 *b) {
  for (int i = 0; i < 32; i += 8)
    if (U64_AT(a, i) != U64_AT(b, i)) return 0;
  return 1;
}

// a * b / divisor through 128 bits. The caller keeps the result within 64.
INLINE u64 mul_div(u64 a, u64 b, u64 divisor, int round_up) {
  u64 a_low = (u32)a, a_high = a >> 32, b_low = (u32)b, b_high = b >> 32;
  u64 cross = a_high * b_low + (a_low * b_low >> 32);
  u64 rest = a_high * b_high + (cross >> 32) + (((u32)cross + a_low * b_high) >> 32);
  u64 quotient = a * b;
  for (int bit = 0; bit < 64; bit++) {
    u64 carry = rest >> 63;
    rest = rest << 1 | quotient >> 63;
    quotient <<= 1;
    if (carry || rest >= divisor) {
      rest -= divisor;
      quotient |= 1;
    }
  }
  return quotient + (round_up && rest);
}

// Token program's TransferChecked, or Transfer without a mint. `seeds` is null when the user signs.
INLINE u64 move_tokens(Account *accounts, u64 count, Account *program, Account *from, Account *mint,
                       Account *to, Account *authority, u64 amount, Slice *seeds) {
  AccountMeta metas[4];
  u64 used = 0;
  metas[used++] = (AccountMeta){from->key, 1, 0};
  if (mint) metas[used++] = (AccountMeta){mint->key, 0, 0};
  metas[used++] = (AccountMeta){to->key, 1, 0};
  metas[used++] = (AccountMeta){authority->key, 0, 1};
  u8 data[10];
  data[0] = mint ? 12 : 3;
  U64_AT(data, 1) = amount;
  data[9] = mint ? mint->data[MINT_DECIMALS] : 0;
  Instruction instruction = {program->key, metas, used, data, mint ? 10 : 9};
  Slice signer = {seeds, 2};
  return sol_invoke_signed_c(&instruction, accounts, count, &signer, seeds ? 1 : 0);
}

// Eight characters as one number, so that a seed needs no data section.
#define WORD(a, b, c, d, e, f, g, h)                                                                   \
  ((u64)(a) | (u64)(b) << 8 | (u64)(c) << 16 | (u64)(d) << 24 | (u64)(e) << 32 | (u64)(f) << 40 |     \
   (u64)(g) << 48 | (u64)(h) << 56)
