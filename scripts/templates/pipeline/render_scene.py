"""Blender 3.4 script that path-traces the scene.json of the working directory.

Writes color.f32, albedo.f32, normal.f32 and coverage-<region index>.f32: float32 pixels, top row first.
"""
import json
import math
import os

import bpy
import numpy
from mathutils import Matrix

Y_UP_TO_Z_UP = Matrix.Rotation(math.pi / 2, 4, "X")


def set_properties(owner, **properties):
    for name, value in properties.items():
        setattr(owner, name, value)
    return owner


def add_node(tree, node_type, inputs=(), **properties):
    """Returns the outputs of a new shader node. Each value of `inputs` is a constant or a socket to link."""
    node = set_properties(tree.nodes.new("ShaderNode" + node_type), **properties)
    for name, value in dict(inputs).items():
        if isinstance(value, bpy.types.NodeSocket):
            tree.links.new(value, node.inputs[name])
        else:
            node.inputs[name].default_value = value
    return node.outputs


def create_node_tree(owner):
    owner.use_nodes = True
    owner.node_tree.nodes.clear()
    return owner.node_tree


def load_image(file_name):
    return bpy.data.images.load(os.path.abspath(file_name), check_existing=True)


def create_material(description):
    material = bpy.data.materials.new("material")
    material.cycles.sample_as_light = False
    tree = create_node_tree(material)
    vertex_color = add_node(tree, "Attribute", attribute_name="tint")["Color"]
    color = add_node(tree, "VectorMath", {0: vertex_color, 1: description["color"]}, operation="MULTIPLY")[0]
    inputs = {"Roughness": description["roughness"], "Specular": description.get("specular", 0.5),
              "Metallic": description.get("metallic", 0), "Sheen": description.get("sheen", 0)}
    if texture := description.get("texture"):
        uv = add_node(tree, "VectorMath", {0: add_node(tree, "UVMap")[0], "Scale": 1 / texture["sizeMeters"]},
                      operation="SCALE")[0]
        texel = add_node(tree, "TexImage", {"Vector": uv}, image=load_image(texture["name"] + ".png"))[0]
        color = add_node(tree, "VectorMath", {0: color, 1: texel}, operation="MULTIPLY")[0]
        if "bumpMeters" in description:
            inputs["Normal"] = add_node(tree, "Bump", {"Height": texel, "Distance": description["bumpMeters"]})[0]
    if "emission" in description:
        inputs.update({"Emission": color, "Emission Strength": description["emission"]})
    shader = add_node(tree, "BsdfPrincipled", {"Base Color": color, **inputs})[0]
    for key, node_type, tint in (("translucency", "BsdfTranslucent", color),
                                 ("transparency", "BsdfTransparent", (1, 1, 1, 1))):
        if key in description:
            transmission = add_node(tree, node_type, {"Color": tint})[0]
            shader = add_node(tree, "MixShader", {0: description[key], 1: shader, 2: transmission})[0]
    add_node(tree, "OutputMaterial", {"Surface": shader})
    if description["regionIndex"] >= 0:
        add_node(tree, "OutputAOV", {"Value": 1}, name=f"coverage-{description['regionIndex']}")
    return material


def create_mesh(name, description):
    def read_buffer(attribute, item_size, dtype="float32"):
        return numpy.fromfile(f"{name}-{attribute}.bin", dtype).reshape(-1, item_size)

    positions, triangles = read_buffer("position", 3), read_buffer("index", 3, "int32")
    mesh = bpy.data.meshes.new(name)
    mesh.vertices.add(len(positions))
    mesh.vertices.foreach_set("co", positions.ravel())
    mesh.loops.add(triangles.size)
    mesh.loops.foreach_set("vertex_index", triangles.ravel())
    mesh.polygons.add(len(triangles))
    mesh.polygons.foreach_set("loop_start", numpy.arange(0, triangles.size, 3, "int32"))
    mesh.polygons.foreach_set("loop_total", numpy.full(len(triangles), 3, "int32"))
    mesh.polygons.foreach_set("use_smooth", numpy.ones(len(triangles), bool))
    mesh.uv_layers.new().data.foreach_set("uv", read_buffer("uv", 2)[triangles].ravel())
    mesh.attributes.new("tint", "FLOAT_VECTOR", "POINT").data.foreach_set("vector", read_buffer("color", 3).ravel())
    mesh.update()
    if description["hasNormals"]:
        set_properties(mesh, use_auto_smooth=True, auto_smooth_angle=math.pi)
        mesh.normals_split_custom_set_from_vertices(read_buffer("normal", 3).tolist())
    mesh.materials.append(create_material(description["material"]))
    return mesh


def add_object(data, column_major_matrix):
    instance = bpy.data.objects.new("object", data)
    instance.matrix_world = Y_UP_TO_Z_UP @ Matrix(numpy.reshape(column_major_matrix, (4, 4)).T.tolist())
    bpy.context.collection.objects.link(instance)
    return instance


def create_world(description):
    world = bpy.data.worlds.new("world")
    world.cycles.sampling_method = "NONE"
    tree = create_node_tree(world)
    texel = add_node(tree, "TexEnvironment", image=load_image(description["imageName"] + ".png"))[0]
    sky = add_node(tree, "Background", {0: texel, 1: description["skyRadiance"]})[0]
    ambient = add_node(tree, "Background", {0: (*description["ambientColor"], 1), 1: description["ambientRadiance"]})[0]
    is_diffuse_ray = add_node(tree, "LightPath")["Is Diffuse Ray"]
    add_node(tree, "OutputWorld", {0: add_node(tree, "MixShader", {0: is_diffuse_ray, 1: sky, 2: ambient})[0]})
    return world


def build_scene(scene, description):
    scene.world = create_world(description["world"])
    for index, mesh_description in enumerate(description["meshes"]):
        mesh = create_mesh(f"mesh-{index}", mesh_description)
        for matrix in mesh_description["matrices"]:
            add_object(mesh, matrix)
    for light in description["lights"]:
        data = set_properties(bpy.data.lights.new("light", light["type"]), **light["properties"])
        add_object(data, light["matrix"]).visible_camera = False
    camera = description["camera"]
    data = set_properties(bpy.data.cameras.new("camera"), sensor_fit="VERTICAL", sensor_height=camera["sensorHeight"],
                          lens=camera["focalLength"], shift_y=camera["verticalShift"])
    scene.camera = add_object(data, camera["matrix"])
    set_properties(scene.render, engine="CYCLES", resolution_x=description["width"], resolution_y=description["height"])
    set_properties(scene.cycles, samples=description["sampleCount"], use_denoising=False, use_adaptive_sampling=False,
                   max_bounces=6, diffuse_bounces=4, glossy_bounces=3, transmission_bounces=3, filter_width=1.4,
                   caustics_reflective=False, caustics_refractive=False, sample_clamp_indirect=6)


def render_passes(scene, region_count):
    """Blender exposes passes only as files, so the compositor writes each one as an EXR that is read back."""
    view_layer = bpy.context.view_layer
    view_layer.cycles.denoising_store_passes = True
    passes = {"color": ("Image", 3), "albedo": ("Denoising Albedo", 3), "normal": ("Denoising Normal", 3)}
    for index in range(region_count):
        aov = set_properties(view_layer.aovs.add(), name=f"coverage-{index}", type="VALUE")
        passes[aov.name] = (aov.name, 1)
    tree = create_node_tree(scene)
    layers = tree.nodes.new("CompositorNodeRLayers")
    output = set_properties(tree.nodes.new("CompositorNodeOutputFile"), base_path=os.getcwd())
    set_properties(output.format, file_format="OPEN_EXR", exr_codec="NONE", color_depth="32")
    for name, (socket_name, _) in passes.items():
        tree.links.new(layers.outputs[socket_name], output.file_slots.new(name + "-#"))
    bpy.ops.render.render()
    for name, (_, channel_count) in passes.items():
        image = load_image(name + "-1.exr")
        pixels = numpy.empty((image.size[1], image.size[0], 4), "float32")
        image.pixels.foreach_get(pixels.ravel())
        numpy.ascontiguousarray(pixels[::-1, :, :channel_count]).tofile(name + ".f32")
        os.remove(image.filepath)


with open("scene.json", encoding="utf-8") as scene_file:
    scene_description = json.load(scene_file)
bpy.ops.wm.read_factory_settings(use_empty=True)
build_scene(bpy.context.scene, scene_description)
render_passes(bpy.context.scene, scene_description["regionCount"])
