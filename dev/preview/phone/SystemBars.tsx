import {useAtomValue} from 'jotai';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';
import type {ReactElement} from 'react';

import {controlsAtom} from '../controls';

export function SystemBars(): ReactElement {
  const {connectivity} = useAtomValue(controlsAtom);
  const NetworkIcon = connectivity === 'offline' ? Plane : Wifi;
  return (
    <div className="system-bars" aria-hidden>
      <div className="status-bar">
        <time>9:41</time>
        <NetworkIcon size={17} />
        <BatteryFull size={22} />
      </div>
      <div className="home-indicator" />
    </div>
  );
}
