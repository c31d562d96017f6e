import {createContext, useContext} from 'react';

// A context, so that a new `renderImage` function re-renders only the images.
export const RenderImageContext = createContext(null);

export function MarkdownImage({source, alt}) {
  const renderImage = useContext(RenderImageContext);
  return renderImage({source, alt});
}
