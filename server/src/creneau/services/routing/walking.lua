-- OSRM's foot profile, with two changes.
--
-- It keeps streets tagged sidewalk=separate. The stock profile drops them in favour of the
-- sidewalk's own way, which disconnects most of Paris in an extract that has no footways.
--
-- It minimises distance, with no turn or signal penalty, so that the distance to a point between
-- two junctions follows from the distances to those junctions.

local foot = require('foot')

local way_handlers = Sequence {
  WayHandlers.default_mode,
  WayHandlers.blocked_ways,
  WayHandlers.access,
  WayHandlers.speed,
  WayHandlers.startpoint,
  WayHandlers.weights,
}

local function setup()
  local profile = foot.setup()
  profile.properties.weight_name = 'distance'
  return profile
end

local function process_way(profile, way, result)
  local data = { highway = way:get_value_by_key('highway') }
  if data.highway then
    WayHandlers.run(profile, way, result, data, way_handlers)
  end
end

return { setup = setup, process_node = foot.process_node, process_way = process_way }
