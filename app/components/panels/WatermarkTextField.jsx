import { countGraphemes } from "unicode-segmenter/grapheme";
import { MAX_WATERMARK_LENGTH } from "../../utils/session";
import { limitWatermarkText } from "../../utils/watermarkText";
import TextField from "../TextField";

/** Edits the watermark's "text" or "secondLine" `field`. Typing switches the watermark on. */
export default function WatermarkTextField({ edit, field, ...props }) {
  const text = edit.session.watermark[field];

  function changeText(typedText) {
    edit.commitSettings(
      "watermark",
      { [field]: limitWatermarkText(typedText), enabled: true },
      field,
    );
  }

  return (
    <TextField
      hint={`${countGraphemes(text)}/${MAX_WATERMARK_LENGTH}`}
      autoCapitalize="none"
      autoCorrect={false}
      value={text}
      onChangeText={changeText}
      {...props}
    />
  );
}
