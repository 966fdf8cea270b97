// A mask image stores logits from -MAX_LOGIT to MAX_LOGIT in its red channel.
export const MAX_LOGIT = 8;

const COMMON_SOURCE = `
  float decodeLogit(float level) {
    return (level * 2 - 1) * ${MAX_LOGIT};
  }

  float3 getStraightColor(float4 premultiplied) {
    return premultiplied.rgb / max(premultiplied.a, 0.004);
  }
`;

/** Keeps the pixels that are certainly the person (side = 1) or certainly the room (side = -1). */
export const CERTAIN_PIXELS_SHADER = `
  uniform shader photo;
  uniform shader mask;
  uniform float side;
  ${COMMON_SOURCE}
  const float MIN_CERTAIN_LOGIT = 1.5;
  const float MAX_CERTAIN_LOGIT = 4;

  half4 main(float2 position) {
    float logit = side * decodeLogit(mask.eval(position).r);
    return photo.eval(position) * smoothstep(MIN_CERTAIN_LOGIT, MAX_CERTAIN_LOGIT, logit);
  }
`;

/**
 * Shifts each logit by how much nearer the pixel is to the local person colour than to the local
 * room colour. Where those two are alike, the model's edge stays.
 */
export const MATTE_SHADER = `
  uniform shader photo;
  uniform shader mask;
  uniform shader personColors;
  uniform shader roomColors;
  ${COMMON_SOURCE}
  const float COLOR_WEIGHT = 4;
  const float COLOR_NOISE = 0.08;

  half4 main(float2 position) {
    float3 color = photo.eval(position).rgb;
    float4 person = personColors.eval(position);
    float4 room = roomColors.eval(position);
    float personDistance = distance(color, getStraightColor(person));
    float roomDistance = distance(color, getStraightColor(room));
    float evidence = (roomDistance - personDistance) / (roomDistance + personDistance + COLOR_NOISE);
    float support = smoothstep(0, 0.05, min(person.a, room.a));
    float logit = decodeLogit(mask.eval(position).r) + COLOR_WEIGHT * support * evidence;
    return half4(half3(smoothstep(-1, 1, logit)), 1);
  }
`;

/**
 * Cuts slightly inside the blurred matte, and tints the outermost pixels with the local person
 * colour, because the lens mixed them with the room.
 */
export const CUTOUT_SHADER = `
  uniform shader photo;
  uniform shader matte;
  uniform shader personColors;
  ${COMMON_SOURCE}

  half4 main(float2 position) {
    float coverage = matte.eval(position).r;
    float4 person = personColors.eval(position);
    float tint = (1 - smoothstep(0.55, 0.95, coverage)) * smoothstep(0, 0.05, person.a);
    float3 color = mix(photo.eval(position).rgb, getStraightColor(person), tint);
    float alpha = smoothstep(0.45, 0.8, coverage);
    return half4(color * alpha, alpha);
  }
`;
