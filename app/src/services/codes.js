import { useMutation } from '@tanstack/react-query';
import { useApi } from '../api/ApiContext';
import { useDeviceCodes } from '../stores/deviceCodes';
import { randomKey } from './once';

/** The body of a call that asks for a code, or gives one. */
export function withDeviceKey(body) {
  const deviceKey = useDeviceCodes.getState().deviceKey ?? randomKey();
  useDeviceCodes.setState({ deviceKey });
  return { ...body, deviceKey };
}

/** A mutation that has a code sent. `more` joins each body. */
export function useCodeRequest(endpoint, more) {
  const api = useApi();
  return useMutation({
    mutationFn: (body) => api.call(endpoint, { body: withDeviceKey({ ...body, ...more }) }),
    onSuccess: ({ digits }) => useDeviceCodes.setState({ digits }),
  });
}
