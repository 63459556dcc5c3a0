export const WINDOW = { x: 0, y: 0, width: 390, height: 844, scale: 3, fontScale: 1 };
export const SAFE_AREA = { frame: WINDOW, insets: { top: 47, right: 0, bottom: 34, left: 0 } };

/** The native side of React Native's renderer: a tree of views that can be read and pressed. */
export function createViews({ ownObject }) {
  // React may copy whatever a node shows of itself, so the nodes are empty.
  const views = new WeakMap();
  const laidOut = new Set();
  let roots = [];
  let dispatch;

  function nodeOf(view) {
    const node = ownObject();
    views.set(node, view);
    return node;
  }

  function clone(node, props, children = views.get(node).children) {
    const view = views.get(node);
    return nodeOf({ ...view, props: { ...view.props, ...props }, children });
  }

  const under = (nodes) =>
    nodes.map((node) => views.get(node)).flatMap((view) => [view, ...under(view.children)]);
  const send = ({ tag, fiber }, name, event) => dispatch(fiber, name, { target: tag, ...event });

  return {
    manager: {
      createNode: (tag, type, _root, props, fiber) =>
        nodeOf({ tag, type, fiber, props: { ...props }, children: [] }),
      cloneNodeWithNewProps: clone,
      cloneNodeWithNewChildren: (node) => clone(node, {}, []),
      cloneNodeWithNewChildrenAndProps: (node, props) => clone(node, props, []),
      appendChild: (node, child) => views.get(node).children.push(child),
      createChildSet: () => [],
      appendChildToSet: (set, child) => set.push(child),
      completeRoot: (_root, set) => (roots = set),
      registerEventHandler: (handler) => (dispatch = handler),
      dispatchCommand() {},
      measure() {},
      measureInWindow() {},
      measureLayout: (_node, _within, _onFailure, answer) => answer(0, 0, WINDOW.width, 64),
    },

    /** Some views draw only once they are told their size. */
    layOut() {
      for (const view of under(roots).filter(({ tag }) => !laidOut.has(tag))) {
        laidOut.add(view.tag);
        if (view.props.onLayout) send(view, 'topLayout', { layout: WINDOW });
        if (view.type === 'RNCSafeAreaProvider') send(view, 'topInsetsChange', SAFE_AREA);
      }
    },
    text: () =>
      under(roots)
        .flatMap(({ props }) => props.text ?? [])
        .join(' '),
    control: (label) =>
      under(roots).findLast(
        ({ props }) => props.accessibilityLabel === label && !props.accessibilityState?.disabled,
      ),
    send,
  };
}
