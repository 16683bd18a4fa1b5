import { requestEvent } from '../../data/socketClient.js';
import { useToast } from '../ui/useToast.js';

/** Returns `sendRequest(eventName, payload)`, which shows a refusal and then resolves to null. */
export function useSessionRequest() {
  const { showError } = useToast();
  return async (eventName, payload) => {
    try {
      return await requestEvent(eventName, payload);
    } catch (error) {
      showError(error);
      return null;
    }
  };
}
