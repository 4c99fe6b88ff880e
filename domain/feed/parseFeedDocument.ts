import * as z from 'zod';

import { type FeedDocument, feedDocumentSchema, type FeedIssue } from './feedDocument';
import { listMatchFieldIssues } from './matchFieldIssues';
import { listDocumentReferenceIssues, listMatchReferenceIssues } from './referenceIssues';

const MAX_REPORTED_ISSUE_COUNT = 10;

function createValidationError(issues: FeedIssue[]): Error {
  const lines = issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ path, message }) => `${path || 'document'}: ${message}`);
  return new Error(['Invalid feed document', ...lines].join('\n'));
}

function listMatchIssues(document: FeedDocument): FeedIssue[] {
  return document.matches.flatMap((match, index) => {
    const issues = [...listMatchFieldIssues(match), ...listMatchReferenceIssues(match, document)];
    return issues.map(({ path, message }) => ({ path: `matches[${index}].${path}`, message }));
  });
}

/** Throws an error that names the invalid fields. */
export function parseFeedDocument(input: unknown): FeedDocument {
  const result = feedDocumentSchema.safeParse(input);
  if (!result.success) {
    throw createValidationError(
      result.error.issues.map(({ path, message }) => ({ path: z.core.toDotPath(path), message })),
    );
  }
  const issues = [...listDocumentReferenceIssues(result.data), ...listMatchIssues(result.data)];
  if (issues.length > 0) throw createValidationError(issues);
  return result.data;
}
