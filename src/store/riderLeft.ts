import { createAction } from '@reduxjs/toolkit';

/** Every slice that holds something of the rider's forgets it on this action. */
export const riderLeft = createAction('riderLeft');
