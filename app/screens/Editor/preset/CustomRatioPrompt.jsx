import { useState } from "react";
import { View } from "react-native";
import AppText from "../../../components/AppText";
import Prompt from "../../../components/Prompt";
import TextField from "../../../components/TextField";
import { MAX_CUSTOM_RATIO, parseCustomRatio } from "../../../utils/customRatio";
import styles from "./CustomRatioPrompt.styles";

const FIELD_PROPS = {
  inputMode: "decimal",
  selectTextOnFocus: true,
  style: styles.field,
};

export default function CustomRatioPrompt({ ratio, onApply, onDismiss }) {
  const [widthText, setWidthText] = useState(String(ratio.ratioW));
  const [heightText, setHeightText] = useState(String(ratio.ratioH));
  const typedRatio = parseCustomRatio(widthText, heightText);

  function applyRatio() {
    if (typedRatio) onApply(typedRatio);
  }

  const actions = [
    { label: "Cancel", variant: "secondary", onPress: onDismiss },
    {
      label: "Apply",
      disabled: !typedRatio,
      onPress: applyRatio,
    },
  ];

  return (
    <Prompt title="Custom ratio" actions={actions} onDismiss={onDismiss}>
      <View style={styles.fields}>
        <TextField
          label="Width"
          defaultValue={String(ratio.ratioW)}
          onChangeText={setWidthText}
          {...FIELD_PROPS}
        />
        <TextField
          label="Height"
          defaultValue={String(ratio.ratioH)}
          onChangeText={setHeightText}
          onSubmitEditing={applyRatio}
          {...FIELD_PROPS}
        />
      </View>
      <AppText variant="caption" tone={typedRatio ? "textMuted" : "danger"}>
        {`Enter two numbers, such as 5 and 7, from 1:${MAX_CUSTOM_RATIO} to ${MAX_CUSTOM_RATIO}:1.`}
      </AppText>
    </Prompt>
  );
}
