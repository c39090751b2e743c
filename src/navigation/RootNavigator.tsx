import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {type ReactElement, useMemo} from 'react';

import {requireDraft} from '@/components/requireDraft';
import {AddressDetailScreen} from '@/screens/AddressDetailScreen';
import {ConfirmationScreen} from '@/screens/ConfirmationScreen';
import {DetailsScreen} from '@/screens/DetailsScreen';
import {EditDetailsScreen} from '@/screens/EditDetailsScreen';
import {NavigateScreen} from '@/screens/NavigateScreen';
import {PaymentScreen} from '@/screens/PaymentScreen';
import {PickLocationScreen} from '@/screens/PickLocationScreen';
import {PlateScreen} from '@/screens/PlateScreen';
import {ResetPasswordScreen} from '@/screens/ResetPasswordScreen';
import {ResultScreen} from '@/screens/ResultScreen';
import {SearchResultScreen} from '@/screens/SearchResultScreen';
import {SearchScreen} from '@/screens/SearchScreen';
import {SignInScreen} from '@/screens/SignInScreen';
import {SignUpScreen} from '@/screens/SignUpScreen';
import {useServices} from '@/services';
import {navigationTheme} from '@/theme/libraryThemes';

import {createLinking} from './linking';
import type {StackParams} from './routes';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

const DetailsStep = requireDraft(DetailsScreen);
const PaymentStep = requireDraft(PaymentScreen);
const ConfirmationStep = requireDraft(ConfirmationScreen);

export function RootNavigator(): ReactElement {
  const {config, splashScreen} = useServices();
  const linking = useMemo(() => createLinking(config.apiUrl), [config.apiUrl]);
  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={linking}
      onReady={() => splashScreen.hide()}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Group screenOptions={{animation: 'fade'}}>
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen name="SearchResult" component={SearchResultScreen} />
          <Stack.Screen
            name="Confirmation"
            component={ConfirmationStep}
            options={{gestureEnabled: false}}
          />
          <Stack.Screen name="Result" component={ResultScreen} />
        </Stack.Group>
        {/* A native modal would cover toasts and dialogs on iOS. */}
        <Stack.Group screenOptions={{animation: 'slide_from_bottom'}}>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
        </Stack.Group>
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        <Stack.Screen name="Navigate" component={NavigateScreen} />
        <Stack.Screen name="PickLocation" component={PickLocationScreen} />
        <Stack.Screen name="Details" component={DetailsStep} />
        <Stack.Screen name="Payment" component={PaymentStep} />
        <Stack.Screen name="AddressDetail" component={AddressDetailScreen} />
        <Stack.Screen name="EditDetails" component={EditDetailsScreen} />
        <Stack.Screen name="Plate" component={PlateScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
