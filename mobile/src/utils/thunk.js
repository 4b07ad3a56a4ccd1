import { createAsyncThunk } from '@reduxjs/toolkit';

/**
 * An async thunk that is handed the store's extras directly, and whose `unwrap()` throws the error
 * itself: Redux Toolkit's copy of it would lose the status and the field.
 */
export const thunk = (type, run) =>
  createAsyncThunk(type, async (argument, { dispatch, getState, extra, rejectWithValue }) => {
    try {
      return await run(argument, { dispatch, getState, ...extra });
    } catch (error) {
      return rejectWithValue(error);
    }
  });
