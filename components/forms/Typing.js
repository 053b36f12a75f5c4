import { createContext, use, useState } from 'react';

const TypingContext = createContext(null);

/** The name of the gram field in use, or null, and its setter. */
export const useTyping = () => use(TypingContext);

/** Tells a live result which field is being typed, without redrawing the form around them. */
export default function Typing({ children }) {
  return <TypingContext value={useState(null)}>{children}</TypingContext>;
}
