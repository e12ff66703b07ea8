/** A formula in the terms of MathML, with its text and attributes decoded. */
export interface Formula {
  name: string;
  attributes: Record<string, string | undefined>;
  children: (Formula | string)[];
}

export function formulaNode(name: string, children: Formula['children'], attributes = {}): Formula {
  return { name, attributes, children };
}

export function partsOf({ children }: Formula): Formula[] {
  return children.filter((child) => typeof child !== 'string');
}
