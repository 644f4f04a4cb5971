import { screen } from '@testing-library/react-native';

type Tree = ReturnType<typeof screen.toJSON> | string;

/** Fails on text outside a Text, as a phone does. Testing Library's own option for this crashes in 13.3. */
export function refuseLooseText(tree: Tree = screen.toJSON(), parent = 'root'): void {
  if (!tree) return;
  if (Array.isArray(tree)) return tree.forEach((each) => refuseLooseText(each, parent));
  if (typeof tree === 'string')
    throw new Error(`"${tree}" is in a ${parent}, not a Text. A phone would throw.`);
  if (tree.type !== 'Text') tree.children?.forEach((child: Tree) => refuseLooseText(child, tree.type));
}
