import type {ComponentType} from 'react';

import type {GooglePayConfiguration} from '@/api/generated/schema';

export interface PaymentSheetRequest {
  configuration: GooglePayConfiguration;
  currency: string;
  /** Major units with at most two decimals, such as "19.99". */
  totalPrice: string;
}

export interface CardAuthorization {
  token: string;
  cardDescription: string;
  cardNetwork: string;
  cardLastDigits: string;
}

export interface PaymentButtonProps {
  configuration: GooglePayConfiguration;
  accessibilityLabel: string;
  isDisabled: boolean;
  onPress: () => void;
}

export interface PaymentSheet {
  isAvailable(configuration: GooglePayConfiguration): Promise<boolean>;
  /** Resolves null when the user cancels, and rejects when the sheet fails. */
  requestAuthorization(
    request: PaymentSheetRequest,
  ): Promise<CardAuthorization | null>;
  /** Google's own button: full width and 56 dp high. */
  Button: ComponentType<PaymentButtonProps>;
}
