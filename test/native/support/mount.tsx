import { render } from '@testing-library/react-native';
import { Profiler } from 'react';

function checkStrings(node) {
  for (const child of node?.children ?? []) {
    if (typeof child !== 'string') checkStrings(child);
    else if (node.type !== 'Text')
      console.error(`"${child}" must be rendered within a <Text> component, not a <${node.type}>.`);
  }
}

/** Checks every render for a string outside Text, which the test renderer accepts and a phone's does not. */
export function mount(element, onRender) {
  let view = null;
  function check() {
    [view?.toJSON()].flat().forEach(checkStrings);
    onRender?.();
  }
  const wrapper = ({ children }) => (
    <Profiler id="app" onRender={check}>
      {children}
    </Profiler>
  );
  view = render(element, { wrapper });
  check();
}
