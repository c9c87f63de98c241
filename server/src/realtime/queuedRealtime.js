import { enqueueJob } from '../jobs/enqueueJob.js';

/** For a process with no sockets, such as the operator console: a server makes each call by job. */
export function createQueuedRealtime({ db }) {
  const enqueueCall = (method, params) => enqueueJob({ db }, 'callRealtime', { method, params });
  return {
    emit: (params) => enqueueCall('emit', params),
    disconnect: (params) => enqueueCall('disconnect', params),
    leaveRoom: (params) => enqueueCall('leaveRoom', params),
  };
}

export function callRealtime({ realtime }, { method, params }) {
  return realtime[method](params);
}
