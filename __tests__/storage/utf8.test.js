/* eslint-env node */
import { isUtf8 } from "node:buffer";
import fc from "fast-check";
import { decodeUtf8 } from "@api/services/utf8";

test("the phone's decoding takes exactly what is UTF-8, and changes none of it", () => {
  const sound = fc
    .oneof(fc.string({ unit: "binary" }), fc.constant("100% %41 +é"))
    .map((text) => Buffer.from(text));
  const any = fc
    .uint8Array({ maxLength: 4 })
    .map((bytes) => Buffer.from(bytes));
  fc.assert(
    fc.property(fc.oneof(sound, any), (bytes) => {
      const decode = () => decodeUtf8(bytes.toString("latin1"));
      if (isUtf8(bytes)) expect(decode()).toBe(bytes.toString("utf8"));
      else expect(decode).toThrow();
    }),
    { numRuns: 2000 },
  );
});
