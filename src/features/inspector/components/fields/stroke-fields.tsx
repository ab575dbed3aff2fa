import { NumberField } from "@/components/number-field";
import { Row } from "@/components/row";
import { setElementContour } from "@/model/element-shape";
import type { Stroke } from "@/model/schemas/elements";

import { StrokeStyleFields } from "./stroke-style-fields";
import { useElementUpdate } from "../../hooks/use-element-update";
import { useSizeControls } from "../../hooks/use-size-controls";

export function StrokeFields({ strokes }: { strokes: readonly Stroke[] }) {
  const [firstStroke] = strokes;
  const updateStrokes = useElementUpdate(strokes);
  const sizeControls = useSizeControls(
    strokes.length === 1 ? firstStroke : null,
    firstStroke.plane.kind,
    (points) => updateStrokes((stroke) => setElementContour(stroke, 0, points)),
  );
  return (
    <>
      {sizeControls.length > 0 && (
        <Row>
          {sizeControls.map((control) => (
            <NumberField key={control.label} {...control} />
          ))}
        </Row>
      )}
      <StrokeStyleFields
        style={firstStroke}
        layerId={firstStroke.layerId}
        onChange={(changes, gestureKey) =>
          updateStrokes((stroke) => ({ ...stroke, ...changes }), gestureKey)
        }
      />
    </>
  );
}
