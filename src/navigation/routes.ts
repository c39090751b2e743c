import {
  CommonActions,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {OwnedAddress, PublicAddress} from '@/api/generated/schema';

export type TabParams = {
  Home: undefined;
  MyAddresses: undefined;
  Settings: undefined;
};

export interface AuthParams {
  /** Starts or resumes address creation after sign-in. */
  shouldCreateAddress?: boolean;
  email?: string;
}

/** Why an earlier purchase attempt produced no address. */
export type UnsuccessfulOutcome = 'failed' | 'notReceived';

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Search: {query: string} | undefined;
  SearchResult: {code: string};
  Navigate: {address: PublicAddress};
  SignIn: AuthParams;
  SignUp: AuthParams;
  ResetPassword: AuthParams;
  PickLocation: undefined;
  Details: undefined;
  Payment: {outcome?: UnsuccessfulOutcome} | undefined;
  Confirmation: undefined;
  Result: {address: OwnedAddress};
  AddressDetail: {code: string};
  EditDetails: {code: string};
  Plate: {code: string};
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}

/** Drops the creation steps from the stack, so Back never returns to Payment. */
export function createResultAction(
  address: OwnedAddress,
): CommonActions.Action {
  return CommonActions.reset({
    index: 1,
    routes: [{name: 'Tabs'}, {name: 'Result', params: {address}}],
  });
}
