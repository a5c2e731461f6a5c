import { readFileSync } from 'node:fs';

import { getProjectPath } from '../stack/paths';

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

export interface CompositeIndex {
  collectionGroup: string;
  fields: IndexField[];
}

/** The fields that queries sort or bound. */
const RANGE_FIELD_PATTERN = /_at$|^due_|^month$/;

function describeField({ fieldPath, order, arrayConfig }: IndexField): string {
  return `${fieldPath} ${order ?? arrayConfig}`;
}

/** The emulator reports equality fields in alphabetical order, followed by the sort field if any. */
function isSortField(field: IndexField, previousField: IndexField): boolean {
  return (
    field.order === 'DESCENDING' ||
    field.fieldPath < previousField.fieldPath ||
    RANGE_FIELD_PATTERN.test(field.fieldPath)
  );
}

/** Firestore merges single-field indexes for equalities, and composite ones that share a sort field. */
export function isServedBy(usedIndex: CompositeIndex, indexes: readonly CompositeIndex[]): boolean {
  const [sortField, previousField] = usedIndex.fields.toReversed();
  if (!sortField || !previousField || !isSortField(sortField, previousField)) return true;

  const usedFields = usedIndex.fields.map(describeField);
  const servedFields = indexes
    .filter(({ collectionGroup }) => collectionGroup === usedIndex.collectionGroup)
    .map(({ fields }) => fields.map(describeField))
    .filter(
      (fields) =>
        fields.at(-1) === describeField(sortField) &&
        fields.every((field) => usedFields.includes(field)),
    )
    .flat();
  return usedFields.every((field) => servedFields.includes(field));
}

async function fetchUsedIndexes(projectId: string): Promise<CompositeIndex[]> {
  const database = `projects/${projectId}/databases/(default)`;
  const response = await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}:indexUsage?database=${database}`,
  );
  if (!response.ok)
    throw new Error(`indexUsage of ${projectId} returned status ${response.status}`);
  const { reports = [] } = (await response.json()) as {
    reports?: { index: { name: string; fields: IndexField[] } }[];
  };
  return reports.map(({ index }) => ({
    collectionGroup: index.name.split('/').at(-3) ?? '',
    fields: index.fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
  }));
}

/** Throws if a query run in `projectId` needs an index that production would lack. The emulator needs none. */
export async function assertNoMissingIndexes(projectId: string): Promise<void> {
  const indexesText = readFileSync(getProjectPath('firestore/firestore.indexes.json'), 'utf8');
  const { indexes } = JSON.parse(indexesText) as { indexes: CompositeIndex[] };
  const descriptions = (await fetchUsedIndexes(projectId))
    .filter((usedIndex) => !isServedBy(usedIndex, indexes))
    .map(
      ({ collectionGroup, fields }) =>
        `${collectionGroup}: ${fields.map(describeField).join(', ')}`,
    );
  if (descriptions.length > 0)
    throw new Error(`firestore.indexes.json lacks:\n${descriptions.join('\n')}`);
}
