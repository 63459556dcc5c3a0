/**
 * Files and folders in memory, behind every fake service. Names need not be unique.
 * A test can mark one as `withheld` from download, or a folder as `readOnly`.
 */
export function createDrive() {
  const root = { id: 'root', name: '', parent: null, bytes: null, revision: 0 };
  const nodes = [root];
  let counter = 0;

  const childrenOf = (parent) => nodes.filter((node) => node.parent === parent);
  const childOf = (parent, name) => childrenOf(parent).find((node) => node.name === name);
  const namesOf = (path) => path.split('/').filter(Boolean);
  const fill = (node, content) => Object.assign(node, { bytes: Buffer.from(content), revision: ++counter });

  /** A folder, unless it is given content. */
  function add(parent, name, content = null) {
    const node = { id: `id${++counter}`, name, parent, bytes: null, revision: 0 };
    nodes.push(node);
    return content === null ? node : fill(node, content);
  }

  return {
    add,
    fill,
    childrenOf,
    byId: (id) => nodes.find((node) => node.id === id),
    at: (path, top = root) => namesOf(path).reduce((parent, name) => parent && childOf(parent, name), top),
    put: (path, content, top = root) =>
      fill(
        namesOf(path).reduce((parent, name) => childOf(parent, name) ?? add(parent, name), top),
        content,
      ),
    /** A folder of someone else's, which no path from the top reaches. */
    foreignFolder: (name) => add(null, name),
    addShortcut: (parent, name, target) => Object.assign(add(parent, name), { target }),
    remove: (node) => nodes.splice(nodes.indexOf(node), 1),
  };
}
