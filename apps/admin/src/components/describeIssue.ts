import type { z } from 'zod';

/** Words a validation issue for an operator. A schema's own message takes precedence. */
export function describeIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === null || issue.input === '') return 'Required';
  switch (issue.code) {
    case 'too_small':
      if (issue.origin === 'array') return 'Add at least one';
      return issue.origin === 'string' ? 'Required' : `Must be at least ${issue.minimum}`;
    case 'too_big':
      if (issue.origin === 'array') return `At most ${issue.maximum} are allowed`;
      return `Must be at most ${issue.maximum}${issue.origin === 'string' ? ' characters' : ''}`;
    case 'invalid_type':
      return issue.expected === 'int' ? 'Must be a whole number' : 'Not valid';
    default:
      return 'Not valid';
  }
}
