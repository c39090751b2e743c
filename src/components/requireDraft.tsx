import {useAtomValue} from 'jotai';
import {type ComponentType, useState} from 'react';

import {type Draft, draftAtom} from '@/atoms/draft';

/**
 * Passes the draft to a creation step. A finished purchase clears the draft, so
 * the step keeps the last one while it animates off the screen.
 */
export function requireDraft<Props extends object>(
  Step: ComponentType<Props & {draft: Draft}>,
): ComponentType<Props> {
  return function StepWithDraft(props) {
    const draft = useAtomValue(draftAtom);
    const [lastDraft, setLastDraft] = useState(draft);
    if (draft && draft !== lastDraft) {
      setLastDraft(draft);
    }
    return lastDraft && <Step {...props} draft={lastDraft} />;
  };
}
