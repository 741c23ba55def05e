import { createContext } from 'react';

/** The route pattern of the page being drawn, such as `/chats/[id]`. */
export const PageContext = createContext('/');
