interface Edge {
  /** The search key of one mora, kanji or Latin word. */
  label: string;
  endNode: number;
}

/**
 * The outgoing edges of each node. A node is a position in a text, and each path is one spelling
 * of the text between two positions, so that a key can change from one spelling to another.
 */
export type SpellingGraph = Map<number, Edge[]>;

export function addEdge(graph: SpellingGraph, startNode: number, endNode: number, label: string) {
  const edges = graph.get(startNode) ?? [];
  if (edges.some((edge) => edge.label === label && edge.endNode === endNode)) return;
  edges.push({ label, endNode });
  graph.set(startNode, edges);
}

/** The nodes between the labels are evenly spaced, and can be fractional. */
export function addPath(
  graph: SpellingGraph,
  startNode: number,
  endNode: number,
  labels: readonly string[],
) {
  const getNode = (index: number) => startNode + ((endNode - startNode) * index) / labels.length;
  labels.forEach((label, index) => addEdge(graph, getNode(index), getNode(index + 1), label));
}

/** Lets a path omit `optionalLabel` before a label that matches `nextLabelPattern`. */
export function makeLabelOptional(
  graph: SpellingGraph,
  optionalLabel: string,
  nextLabelPattern: RegExp,
) {
  graph.forEach((edges, node) => {
    const nextEdges = edges
      .filter(({ label }) => label === optionalLabel)
      .flatMap(({ endNode }) => graph.get(endNode) ?? [])
      .filter(({ label }) => nextLabelPattern.test(label));
    for (const { endNode, label } of nextEdges) addEdge(graph, node, endNode, label);
  });
}

/**
 * Returns the nodes from which a path spells `key`. With `isPrefix`, `key` may end inside the last
 * label of the path.
 */
export function findStartNodes(graph: SpellingGraph, key: string, isPrefix: boolean): number[] {
  function hasPath(edges: readonly Edge[], remainingKey: string): boolean {
    if (remainingKey === '') return true;
    const firstCharacterCode = remainingKey.charCodeAt(0);
    for (const { label, endNode } of edges) {
      // This rejects most edges, at a fraction of the cost of `startsWith`.
      if (label.charCodeAt(0) !== firstCharacterCode) continue;
      const isMatch = remainingKey.startsWith(label)
        ? hasPath(graph.get(endNode) ?? [], remainingKey.slice(label.length))
        : isPrefix && label.startsWith(remainingKey);
      if (isMatch) return true;
    }
    return false;
  }

  const startNodes: number[] = [];
  graph.forEach((edges, node) => {
    if (hasPath(edges, key)) startNodes.push(node);
  });
  return startNodes;
}
