// A query's spinner or error; nothing once it has succeeded.

import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { describeError } from '../api';
import { FieldError } from '../appKit';

interface QueryStatusProps {
  query: UseQueryResult;
}

export function QueryStatus({ query }: QueryStatusProps): ReactElement {
  if (query.isPending) return <ActivityIndicator aria-label="Loading" />;
  return <FieldError message={describeError(query.error)} />;
}
