import { createEmitter } from './createEmitter';

const commitRequests = createEmitter<undefined>();

export const subscribeToCommitRequests = commitRequests.subscribe;

/**
 * Makes the focused `NumberInput`, if any, commit its text before this call returns. On a phone,
 * touching another control does not blur a field, and `Keyboard.dismiss()` blurs it asynchronously.
 */
export function commitNumberDraft(): void {
  commitRequests.emit(undefined);
}
