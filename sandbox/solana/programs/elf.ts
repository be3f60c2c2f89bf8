// Solana loads shared objects, and no linker for them is packaged. A program that is one function with no
// data needs little from a linker: its code, and a table naming the system calls that it makes.

const SIZE = { header: 64, segment: 56, section: 64, symbol: 24, relocation: 16, dynamicEntry: 16 } as const;
const SECTION = { code: 1, strings: 3, dynamic: 6, relocations: 9, symbols: 11 } as const;
const SECTION_FLAG = { write: 1, load: 2, execute: 4 } as const;
const SEGMENT = { load: 1, dynamic: 2 } as const;
const SEGMENT_FLAG = { execute: 1, write: 2, read: 4 } as const;
const DYNAMIC = { end: 0, strings: 5, symbols: 6, stringsSize: 10, symbolSize: 11 } as const;
const DYNAMIC_RELOCATIONS = { start: 17, size: 18, entrySize: 19, inCode: 22 } as const;
const CALL_RELOCATION = 10;
const GLOBAL_SYMBOL = 16;
const SHARED_OBJECT = 3;
const BPF_MACHINE = 247;
const IDENTITY = Buffer.from('7f454c46020101000000000000000000', 'hex');

interface SystemCall {
  /** Of the call instruction, within the code. */
  readonly offset: number;
  readonly name: string;
}

/** Little-endian fields of the given widths in bytes. */
function struct(widths: readonly number[], values: readonly number[]): Buffer {
  return Buffer.concat(
    widths.map((width, index) => {
      const field = Buffer.alloc(8);
      field.writeBigUInt64LE(BigInt(values[index] ?? 0));
      return field.subarray(0, width);
    }),
  );
}

function stringTable(names: readonly string[]): { bytes: Buffer; offsetOf(name: string): number } {
  const text = `\0${names.join('\0')}\0`;
  return {
    bytes: Buffer.from(text.padEnd(Math.ceil(text.length / 8) * 8, '\0')),
    offsetOf: (name) => text.indexOf(`\0${name}\0`) + 1,
  };
}

function readObject(object: Buffer): { code: Buffer; calls: SystemCall[] } {
  const headersAt = Number(object.readBigUInt64LE(40));
  const sections = Array.from({ length: object.readUInt16LE(60) }, (_, index) => {
    const header = object.subarray(headersAt + index * SIZE.section);
    const start = Number(header.readBigUInt64LE(24));
    const bytes = object.subarray(start, start + Number(header.readBigUInt64LE(32)));
    return { nameAt: header.readUInt32LE(0), bytes };
  });
  const strings = sections[object.readUInt16LE(62)]?.bytes ?? Buffer.alloc(0);
  const nameAt = (offset: number): string => strings.toString('latin1', offset, strings.indexOf(0, offset));
  const named = (name: string): Buffer => {
    const section = sections.find((candidate) => nameAt(candidate.nameAt) === name);
    if (!section) throw new Error(`The object has no ${name} section.`);
    return section.bytes;
  };
  if (sections.some((section) => /^\.(rodata|data|bss)/.test(nameAt(section.nameAt)))) {
    throw new Error('The program has a data section. Build its constants on the stack.');
  }

  const relocations = named('.rel.text');
  const calls = Array.from({ length: relocations.length / SIZE.relocation }, (_, index) => {
    const entry = relocations.subarray(index * SIZE.relocation);
    const name = nameAt(named('.symtab').readUInt32LE(entry.readUInt32LE(12) * SIZE.symbol));
    if (entry.readUInt32LE(8) !== CALL_RELOCATION || !name.startsWith('sol_')) {
      throw new Error(`The program refers to "${name}", which is not a system call. Inline it.`);
    }
    return { offset: Number(entry.readBigUInt64LE(0)), name };
  });
  return { code: named('.text'), calls };
}

/** Turns clang's BPF object into a shared object that Solana's loader accepts. */
export function linkProgram(object: Buffer): Buffer {
  const { code, calls } = readObject(object);
  const callNames = [...new Set(calls.map((call) => call.name))];
  const callStrings = stringTable(callNames);
  const sectionStrings = stringTable(['.text', '.dynamic', '.dynsym', '.dynstr', '.rel.dyn', '.shstrtab']);

  const codeAt = SIZE.header + 3 * SIZE.segment;
  const symbols = Buffer.concat([
    Buffer.alloc(SIZE.symbol),
    ...callNames.map((name) => struct([4, 1, 1, 2, 8, 8], [callStrings.offsetOf(name), GLOBAL_SYMBOL])),
  ]);
  const relocations = Buffer.concat(
    calls.map(({ offset, name }) =>
      struct([8, 4, 4], [codeAt + offset, CALL_RELOCATION, callNames.indexOf(name) + 1]),
    ),
  );
  const dynamicAt = codeAt + code.length;
  const dynamicSize = 9 * SIZE.dynamicEntry;
  const symbolsAt = dynamicAt + dynamicSize;
  const callStringsAt = symbolsAt + symbols.length;
  const relocationsAt = callStringsAt + callStrings.bytes.length;
  const sectionStringsAt = relocationsAt + relocations.length;
  const sectionsAt = sectionStringsAt + sectionStrings.bytes.length;

  const dynamic = [
    [DYNAMIC_RELOCATIONS.start, relocationsAt],
    [DYNAMIC_RELOCATIONS.size, relocations.length],
    [DYNAMIC_RELOCATIONS.entrySize, SIZE.relocation],
    [DYNAMIC.symbols, symbolsAt],
    [DYNAMIC.symbolSize, SIZE.symbol],
    [DYNAMIC.strings, callStringsAt],
    [DYNAMIC.stringsSize, callStrings.bytes.length],
    [DYNAMIC_RELOCATIONS.inCode, 0],
    [DYNAMIC.end, 0],
  ].map((entry) => struct([8, 8], entry));
  const segment = (type: number, flags: number, at: number, size: number): Buffer =>
    struct([4, 4, 8, 8, 8, 8, 8, 8], [type, flags, at, at, at, size, size, 8]);
  /** `link` is the index of the section that this one's entries point into. */
  const section = (
    name: string,
    type: number,
    flags: number,
    at: number,
    size: number,
    link = 0,
    entrySize = 0,
  ) =>
    struct(
      [4, 4, 8, 8, 8, 8, 4, 4, 8, 8],
      [sectionStrings.offsetOf(name), type, flags, flags ? at : 0, at, size, link, 0, 8, entrySize],
    );
  const { load, write, execute } = SECTION_FLAG;
  const sections = [
    Buffer.alloc(SIZE.section),
    section('.text', SECTION.code, load | execute, codeAt, code.length),
    section('.dynamic', SECTION.dynamic, load | write, dynamicAt, dynamicSize, 4, SIZE.dynamicEntry),
    section('.dynsym', SECTION.symbols, load, symbolsAt, symbols.length, 4, SIZE.symbol),
    section('.dynstr', SECTION.strings, load, callStringsAt, callStrings.bytes.length),
    section('.rel.dyn', SECTION.relocations, load, relocationsAt, relocations.length, 3, SIZE.relocation),
    section('.shstrtab', SECTION.strings, 0, sectionStringsAt, sectionStrings.bytes.length),
  ];

  return Buffer.concat([
    IDENTITY,
    struct([2, 2, 4, 8, 8, 8, 4], [SHARED_OBJECT, BPF_MACHINE, 1, codeAt, SIZE.header, sectionsAt, 0]),
    struct(
      [2, 2, 2, 2, 2, 2],
      [SIZE.header, SIZE.segment, 3, SIZE.section, sections.length, sections.length - 1],
    ),
    segment(SEGMENT.load, SEGMENT_FLAG.read | SEGMENT_FLAG.execute, codeAt, code.length),
    segment(SEGMENT.load, SEGMENT_FLAG.read, symbolsAt, sectionStringsAt - symbolsAt),
    segment(SEGMENT.dynamic, SEGMENT_FLAG.read | SEGMENT_FLAG.write, dynamicAt, dynamicSize),
    code,
    ...dynamic,
    symbols,
    callStrings.bytes,
    relocations,
    sectionStrings.bytes,
    ...sections,
  ]);
}
