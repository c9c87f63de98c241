/** Runs each feature's `backgroundTasks` in turn. A failure is reported and stops no other task. */
export function runBackgroundTasks() {
  return async (dispatch, getState, { services, backgroundTasks }) => {
    for (const createTaskThunk of backgroundTasks) {
      await dispatch(createTaskThunk()).catch(services.crashReporter.captureError);
    }
  };
}
