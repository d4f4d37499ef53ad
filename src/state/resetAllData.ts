import { createAction } from '@reduxjs/toolkit';

/** Returns every slice to its first-launch state. Dispatched once the stored keys are removed. */
export const resetAllData = createAction('resetAllData');
