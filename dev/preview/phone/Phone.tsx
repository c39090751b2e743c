import type {ReactElement} from 'react';

import {App} from '@/App';

import {FakePaymentSheetModal} from '../../fakes/paymentSheet';
import {setControls} from '../controls';
import {installNetworkControl, services} from './services';
import {installShareSheet} from './shareSheet';
import {SystemBars} from './SystemBars';
import {mapAutomation} from '../map/automation';
import './phone.css';

installNetworkControl();
installShareSheet();

// The interface through which end-to-end tests drive the simulated device.
Object.assign(window, {preview: {setControls, ...mapAutomation}});

export function Phone(): ReactElement {
  return (
    <>
      <App services={services} />
      <FakePaymentSheetModal />
      <SystemBars />
    </>
  );
}
