// In a browser the phone's navigators only show one screen and hide the rest, yet they bring 38 KB of
// headers and animations. These have the same routers.
import {
  createNavigatorFactory,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** A tab is mounted when it first comes into view, and kept from then on. */
function Scene({ isTab, isInView, descriptor }) {
  const [wasSeen, setSeen] = useState(isInView);
  if (isInView && !wasSeen) setSeen(true);
  return (
    <View style={[StyleSheet.absoluteFill, !isInView && styles.hidden]}>
      {(wasSeen || !isTab) && descriptor.render()}
    </View>
  );
}

const navigatorWith = (router) =>
  createNavigatorFactory(function Navigator({ tabBar, ...options }) {
    const { state, descriptors, render } = useNavigationBuilder(router, options);
    return render(
      <>
        <View style={styles.scenes}>
          {state.routes.map(({ key }, index) => (
            <Scene
              key={key}
              isTab={state.type === 'tab'}
              isInView={index === state.index}
              descriptor={descriptors[key]}
            />
          ))}
        </View>
        {tabBar?.({ state })}
      </>,
    );
  });

export const createStack = navigatorWith(StackRouter);

export const createTabs = navigatorWith(TabRouter);

const styles = StyleSheet.create({
  scenes: { flex: 1, overflow: 'hidden' },
  hidden: { display: 'none' },
});
