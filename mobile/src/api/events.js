import { use, useEffect, useEffectEvent } from 'react';

import { ApiContext } from './ApiContext';

/** Returns the signed-in user's socket, or null when signed out. */
export function useSocket() {
  return use(ApiContext).socket;
}

/** Calls the latest `listener` for each socket `event` while the component is mounted. */
export function useSocketEvent(event, listener) {
  const socket = useSocket();
  const onEvent = useEffectEvent(listener);
  useEffect(() => {
    const handleEvent = (...args) => onEvent(...args);
    socket?.on(event, handleEvent);
    return () => {
      socket?.off(event, handleEvent);
    };
  }, [socket, event]);
}

/** Returns the signed-in user's PushGateway, or null when signed out. */
export function usePushGateway() {
  return use(ApiContext).pushGateway;
}

/** Calls the latest `listener` with each notification that the PushGateway delivers. */
export function useNotificationListener(listener) {
  const pushGateway = usePushGateway();
  const onReceive = useEffectEvent(listener);
  useEffect(() => pushGateway?.onReceive((notification) => onReceive(notification)), [pushGateway]);
}
