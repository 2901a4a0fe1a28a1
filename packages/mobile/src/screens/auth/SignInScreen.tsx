import type { ReactElement } from 'react';
import { DetailScreen } from '../common/DetailScreen';

export function SignInScreen(): ReactElement {
  return <DetailScreen title="SignIn" />;
}
