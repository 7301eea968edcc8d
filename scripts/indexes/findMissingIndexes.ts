interface FieldMode {
  order?: string;
  arrayConfig?: string;
}

export interface Index {
  collectionGroup: string;
  queryScope: string;
  fields: (FieldMode & { fieldPath: string })[];
}

/** The format of firestore.indexes.json. */
interface IndexConfig {
  indexes: Index[];
  fieldOverrides: {
    collectionGroup: string;
    fieldPath: string;
    indexes: (FieldMode & { queryScope: string })[];
  }[];
}

function getIndexKey({ collectionGroup, queryScope, fields }: Index): string {
  const fieldKeys = fields.map((field) => `${field.fieldPath}:${field.order ?? field.arrayConfig}`);
  return [collectionGroup, queryScope, ...fieldKeys].join(' ');
}

/** Returns the distinct entries of `usedIndexes` that `config` does not declare. */
export function findMissingIndexes(usedIndexes: Index[], config: IndexConfig): Index[] {
  const singleFieldIndexes = config.fieldOverrides.flatMap(
    ({ collectionGroup, fieldPath, indexes }) =>
      indexes.map(({ queryScope, ...mode }) => ({
        collectionGroup,
        queryScope,
        fields: [{ fieldPath, ...mode }],
      })),
  );
  const missingIndexes = new Map(usedIndexes.map((index) => [getIndexKey(index), index]));
  for (const index of [...config.indexes, ...singleFieldIndexes]) {
    missingIndexes.delete(getIndexKey(index));
  }
  return [...missingIndexes.values()];
}
