import { useContext, useMemo } from 'react';
import { stepKeyOf } from '../components/kit/useScrollPlace';
import { ScreenContext, StepContext } from '../context/ScreenContext';
import { useTurnAtDevice } from '../stores/session';
import { BottomBar } from './bars/bars';
import { deferred } from './deferred/load';
import { routeNamed, subjectOf } from './routes';
import { SignInGate } from './SignInGate';
import { BuriedContext } from './StackFrame';
import { tabSetOf } from './tabs';

const PermissionGate = deferred('PermissionGate');

function Access({ access, businessId, children }) {
  if (!access) return children;
  if (access === 'user') return <SignInGate>{children}</SignInGate>;
  return (
    <SignInGate>
      <PermissionGate businessId={businessId} permission={access}>
        {children}
      </PermissionGate>
    </SignInGate>
  );
}

/** Applies a screen's entry in the route table. */
export function ScreenFrame({ route, children }) {
  const { name, params } = route;
  const { access, tabBar } = routeNamed(name);
  const chrome = useMemo(
    () => ({
      isTab: Boolean(tabSetOf(route.name)),
      tabBar: tabBar && <BottomBar screen={route} />,
    }),
    [route, tabBar],
  );
  const turn = useTurnAtDevice();
  if (useContext(BuriedContext)) return null;

  // Another shop or another person starts from a fresh screen, so that nothing of the last shows.
  const subject = subjectOf(name, params);
  return (
    <ScreenContext value={chrome}>
      <StepContext value={stepKeyOf(route)}>
        <Access key={`${subject} ${turn}`} access={access} businessId={params?.businessId}>
          {children}
        </Access>
      </StepContext>
    </ScreenContext>
  );
}
