import type { Generated } from 'kysely';

export interface OperatorTables {
  operators: { userId: string };
  feedTokens: {
    id: Generated<string>;
    name: string;
    tokenHash: string;
    createdAt: Date;
    lastUsedAt: Date | null;
  };
}
