import {createListenerMiddleware} from '@reduxjs/toolkit';

/** Runs effects on actions, such as cleaning up outside the store on `accountCleared`. */
export const listeners = createListenerMiddleware();
