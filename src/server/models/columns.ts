import { bigint, customType, type MySqlBigInt53BuilderInitial } from 'drizzle-orm/mysql-core';

function getBinaryTextType(length: number): string {
  return `varchar(${length}) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin`;
}

/** Byte-wise compared text, whatever the server's default character set and collation. */
export const binaryText = customType<{
  data: string;
  config: { length: number };
  configRequired: true;
}>({
  dataType: ({ length }) => getBinaryTextType(length),
});

export const uuid = customType<{ data: string }>({ dataType: () => getBinaryTextType(36) });

/** The output of `DataCipher.computeHash`. */
export const keyedHash = customType<{ data: string }>({ dataType: () => getBinaryTextType(43) });

/** Drizzle's built-in `varbinary()` decodes the value as text, which corrupts it. */
export const blob = customType<{ data: Buffer }>({ dataType: () => 'mediumblob' });

export function epochMs(): MySqlBigInt53BuilderInitial<''> {
  return bigint({ mode: 'number' });
}
