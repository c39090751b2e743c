import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';

import {controlsAtom, setControls} from '../controls';
import {POSITIONS, type Controls} from '../controlValues';
import './frame.css';

interface ControlSelectProps<Name extends keyof Controls> {
  name: Name;
  label: string;
  valuesByLabel: Record<string, Controls[Name]>;
}

function ControlSelect<Name extends keyof Controls>({
  name,
  label,
  valuesByLabel,
}: ControlSelectProps<Name>): ReactElement {
  const controls = useAtomValue(controlsAtom);
  return (
    <label>
      {label}
      <select
        value={JSON.stringify(controls[name])}
        onChange={event =>
          setControls({[name]: JSON.parse(event.target.value)})
        }>
        {Object.entries(valuesByLabel).map(([optionLabel, value]) => (
          <option key={optionLabel} value={JSON.stringify(value)}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

function resetDevice(): void {
  localStorage.clear();
  window.location.assign('/');
}

export function PhoneFrame(): ReactElement {
  return (
    <main className="frame">
      <iframe title="Pinstead" src={window.location.href} />
      <aside>
        <h1>Simulated phone</h1>
        <ControlSelect
          name="location"
          label="Location"
          valuesByLabel={{
            On: 'on',
            'Permission denied': 'denied',
            'Turned off': 'unavailable',
            'No fix': 'noFix',
          }}
        />
        <ControlSelect
          name="position"
          label="Position"
          valuesByLabel={POSITIONS}
        />
        <ControlSelect
          name="accuracyM"
          label="Accuracy"
          valuesByLabel={{'8 m': 8, '60 m': 60, '2 km (approximate)': 2000}}
        />
        <ControlSelect
          name="connectivity"
          label="Connectivity"
          valuesByLabel={{
            Online: 'online',
            'Airplane mode': 'offline',
            'Server unreachable': 'unreachable',
          }}
        />
        <ControlSelect
          name="googlePay"
          label="Google Pay"
          valuesByLabel={{
            'Shows test cards': 'available',
            Unavailable: 'unavailable',
            Fails: 'error',
          }}
        />
        <ControlSelect
          name="googleSignIn"
          label="Google sign-in"
          valuesByLabel={{
            Succeeds: 'success',
            'Is cancelled': 'cancel',
            Fails: 'error',
          }}
        />
        <ControlSelect
          name="mapStyle"
          label="Map"
          valuesByLabel={{Loads: 'available', 'Fails to load': 'error'}}
        />
        <button type="button" onClick={resetDevice}>
          Reset the phone
        </button>
      </aside>
    </main>
  );
}
