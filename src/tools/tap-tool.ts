import { EMPTY_DRAFT } from "./draft";
import { type PointerInput, Tool, type ToolContext, type TouchHandler } from "./tool";

/** A tool with no state that acts where the finger lifts. */
export class TapTool extends Tool {
  constructor(
    context: ToolContext,
    private readonly onTap: (input: PointerInput) => void,
  ) {
    super(context, {});
  }

  beginTouch(): TouchHandler {
    return (input) => ({ draft: EMPTY_DRAFT, commit: () => this.onTap(input) });
  }
}
