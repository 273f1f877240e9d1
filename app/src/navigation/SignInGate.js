import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useStep } from '../components/kit';
import { useSignedIn } from '../stores/session';
import { deferred } from './deferred/load';

const SignInScreen = deferred('SignInScreen');

// A form on a covered screen would take the keyboard from the one in view.
const SignInWhenInView = ({ onDone }) => useIsFocused() && <SignInScreen onDone={onDone} />;

/** Takes a guest through every step of signing in, and then shows its children. */
export function SignInGate({ children }) {
  const isSignedIn = useSignedIn();
  const [step] = useStep('signIn');
  const [isOpen, setOpen] = useState(isSignedIn);
  if (isOpen && !isSignedIn) setOpen(false);
  return isOpen && !step ? children : <SignInWhenInView onDone={() => setOpen(true)} />;
}
