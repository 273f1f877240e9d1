import { useNavigationState } from '@react-navigation/native';
import { useMemo } from 'react';
import { ScreenContext } from '../context/ScreenContext';
import { BottomBar } from './bars/bars';
import { deferred } from './deferred/load';
import { pathParams, routeNamed } from './routes';
import { SignInGate } from './SignInGate';
import { tabSetOf } from './tabs';

// The stack grows for as long as the user browses, and a cheap phone has little memory.
const MOUNTED_SCREENS = 6;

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
  // Another shop or product starts from a fresh screen, so that nothing of the last one shows.
  const subject = JSON.stringify(pathParams(name, params));
  return (
    <ScreenContext value={chrome}>
      <Access key={subject} access={access} businessId={params?.businessId}>
        {children}
      </Access>
    </ScreenContext>
  );
}

/** Unmounts a screen that lies deep in the stack. Back brings it up again, from its address. */
export function UnlessBuried({ route, children }) {
  const isBuried = useNavigationState(({ routes }) =>
    routes.slice(0, -MOUNTED_SCREENS).some(({ key }) => key === route.key),
  );
  return isBuried ? null : children;
}
