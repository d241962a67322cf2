import { PRACTICE_TABLE_ID } from '@homepoker/core';

export function tableName(id: string): string {
  return id === PRACTICE_TABLE_ID ? 'Practice table' : `Table ${id}`;
}
