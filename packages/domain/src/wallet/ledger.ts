import { LEDGER_REASONS, type LedgerEntry, type Wallet } from "./types";

// These keep the wallet inside one storage row, however long it is used.
const MAX_ENTRIES = 2500;
const ENTRIES_SUMMED_UP = 400;
const MAX_NAME_LENGTH = 40;

/** The `refId` of an entry that sums up the oldest ones of its reason. */
export const EARLIER_ENTRIES = "earlier";

function sumOf(entries: LedgerEntry[]): number {
  let sum = 0;
  for (const entry of entries) sum += entry.delta;
  return sum;
}

export function balanceOf(wallet: Wallet): number {
  return sumOf(wallet.ledger);
}

function sumUpOldest(ledger: LedgerEntry[]): LedgerEntry[] {
  const oldest = ledger.slice(0, ENTRIES_SUMMED_UP);
  const sums = LEDGER_REASONS.flatMap((reason): LedgerEntry[] => {
    const entries = oldest.filter((entry) => entry.reason === reason);
    const last = entries.at(-1);
    return last
      ? [
          {
            id: last.id,
            delta: sumOf(entries),
            reason,
            refId: EARLIER_ENTRIES,
            at: last.at,
          },
        ]
      : [];
  });
  return [...sums, ...ledger.slice(ENTRIES_SUMMED_UP)];
}

/** The only way in which the balance changes. */
export function book(wallet: Wallet, entry: Omit<LedgerEntry, "id">): Wallet {
  if (entry.delta === 0) return wallet;
  if (balanceOf(wallet) + entry.delta < 0)
    throw new RangeError("The balance cannot go below 0.");
  const name = entry.name && [...entry.name].slice(0, MAX_NAME_LENGTH).join("");
  const ledger = [
    ...wallet.ledger,
    { ...entry, id: String(wallet.nextId), name },
  ];
  return {
    ...wallet,
    nextId: wallet.nextId + 1,
    ledger: ledger.length > MAX_ENTRIES ? sumUpOldest(ledger) : ledger,
  };
}
