/** The fields of a React fiber that React DevTools also reads. */
interface Fiber {
  tag: number;
  flags: number;
  child: Fiber | null;
  sibling: Fiber | null;
  /** The same node in the previous commit, or `null` if it has just mounted. */
  alternate: Fiber | null;
}

interface RenderProbe {
  componentCount: number;
  lastCommitMs: number;
  /** From the start of navigation to the commit that mounts the first site row. */
  listReadyMs: number | null;
}

declare global {
  interface Window {
    renderProbe: RenderProbe;
    __REACT_DEVTOOLS_GLOBAL_HOOK__: unknown;
  }
}

/** Runs in the page before React loads. It is serialised, so it can refer to nothing outside itself. */
export function installRenderProbe(): void {
  // Function, class, `forwardRef` and `memo` components.
  const COMPONENT_TAGS = [0, 1, 11, 15];
  const PERFORMED_WORK_FLAG = 1;
  const probe: RenderProbe = { componentCount: 0, lastCommitMs: 0, listReadyMs: null };
  window.renderProbe = probe;
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject() {
      return 1;
    },
    onCommitFiberRoot(_rendererId: number, root: { current: Fiber }) {
      const pendingFibers = [root.current];
      for (let fiber = pendingFibers.pop(); fiber; fiber = pendingFibers.pop()) {
        if (COMPONENT_TAGS.includes(fiber.tag) && fiber.flags & PERFORMED_WORK_FLAG) {
          probe.componentCount += 1;
        }
        // A subtree that React skipped keeps the flags of an earlier commit.
        if (fiber.child === fiber.alternate?.child) continue;
        for (let child = fiber.child; child; child = child.sibling) pendingFibers.push(child);
      }
      probe.lastCommitMs = performance.now();
      if (probe.listReadyMs === null && document.querySelector('[data-testid="site-row"]')) {
        probe.listReadyMs = probe.lastCommitMs;
      }
    },
  };
}
